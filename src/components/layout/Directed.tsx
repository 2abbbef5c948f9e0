import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

interface DirectedProps extends ViewProps {
  direction: 'ltr' | 'rtl';
}

/** Sets the layout direction of its children. Doing so through I18nManager would need a restart. */
export function Directed({ direction, style, ...rest }: DirectedProps): ReactElement {
  if (Platform.OS === 'web') return <View {...{ dir: direction }} style={style} {...rest} />;
  return <View style={[style, { direction }]} {...rest} />;
}
