import { Platform } from 'react-native';

/** The model, never the name that its owner gave it. Undefined in a browser, which the server names itself. */
export function deviceName(): string | undefined {
  if (Platform.OS === 'ios')
    return `${Platform.isPad ? 'iPad' : 'iPhone'}, ${Platform.constants.systemName} ${Platform.Version}`;
  if (Platform.OS === 'android') return `${Platform.constants.Manufacturer} ${Platform.constants.Model}, Android`;
  return undefined;
}
