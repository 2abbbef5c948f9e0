import { launchApp } from './support';

test('an unknown link offers a way back, on every launch', async () => {
  for (let launches = 0; launches < 2; launches++) {
    const { screen, pathname } = await launchApp('/no/such/screen');
    expect((await screen.findAllByRole('button'))[0]).toBeOnTheScreen();
    expect(pathname()).toBe('/no/such/screen');
  }
});
