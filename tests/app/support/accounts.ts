import { device, launchApp } from '.';

/** Launches the app, with short ways to work its screens by test id. */
export async function launch(location = '/') {
  const app = await launchApp(location);
  const see = (testID: string) => app.screen.findByTestId(testID);
  const tap = async (testID: string) => {
    await app.waitFor(() => expect(app.screen.getByTestId(testID)).toBeEnabled());
    app.fireEvent.press(await see(testID));
  };
  const type = async (testID: string, text: string) => app.fireEvent.changeText(await see(testID), text);
  const givePassword = async (password: string) => {
    await type('proof-password', password);
    await tap('proof-submit');
  };
  return { ...app, see, tap, type, givePassword };
}

/** Starts a signed-in phone, and turns biometric unlock on from Account. */
export async function launchWithBiometrics({ password }) {
  const app = await launch('/account');
  app.fireEvent(await app.see('account-biometrics'), 'valueChange', true);
  await app.givePassword(password);
  await app.screen.findByText('Biometric unlock is on.');
  return app;
}

export const timesSent = (request: string) => device.requests.filter((sent) => sent === request).length;

/** All that the phone holds, as one text to search. */
export const storedOnDevice = () => JSON.stringify([[...device.storage], [...device.secureStore], [...device.files]]);
