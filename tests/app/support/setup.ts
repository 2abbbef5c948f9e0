import 'expo';
import { STAND_INS } from './stand-ins';

// After Expo's runtime has put its own in place.
for (const [name, value] of Object.entries((globalThis as any).nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Hermes has neither, and Node would hide that.
delete (Intl as any).PluralRules;
delete (Intl as any).RelativeTimeFormat;

for (const [name, make] of Object.entries(STAND_INS)) jest.doMock(name, make);

// These tests press a control by its id, the moment that it exists. Double taps are tested in the browser.
jest.doMock('../../../src/components/controls/tap-guard', () => ({ useTapGuard: () => false, restartTapGuards() {} }));
