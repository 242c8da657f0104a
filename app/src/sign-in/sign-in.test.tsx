import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { aLearner, server } from '../../../test/screens/server';
import { aPhone, fill, find, signInOnScreen, tap } from '../../../test/screens/steps';
import { TRANSLATIONS } from '../i18n/translations';

async function askForCode(email: string) {
  await fill('Email address', email);
  await tap('Email me a code');
}

test('an address with stray spaces and capitals reaches the same account', async () => {
  const learner = await aLearner({ email: 'mia@example.test' });
  await learner.explain({ typedText: 'Tides' });
  await (await aPhone()).openApp();
  await signInOnScreen('  Mia@Example.TEST ');
  expect(await find('Tides')).toBeOnTheScreen();
});

test('a code pasted in full-width digits with a space is accepted', async () => {
  await (await aPhone()).openApp();
  await askForCode('ren@example.test');
  await screen.findByLabelText('6-digit code');
  const code = await server.codeFor('ren@example.test');
  await fill('6-digit code', ` ${code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])}`);
  await tap('Sign in');
  expect(await find('Capture')).toBeOnTheScreen();
});

test('a malformed address is pointed out, and nothing is sent', async () => {
  const phone = await aPhone();
  await phone.openApp();
  await askForCode('mia.example.test');
  expect(await screen.findByText(/Enter a full address/)).toBeOnTheScreen();
  expect(phone.calls).toEqual([]);
});

test('a wrong code is pointed out', async () => {
  await (await aPhone()).openApp();
  await askForCode('ola@example.test');
  await screen.findByLabelText('6-digit code');
  await fill('6-digit code', (await server.codeFor('ola@example.test')) === '000000' ? '111111' : '000000');
  await tap('Sign in');
  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
});

test('an unreachable server is named as the cause', async () => {
  await (await aPhone({ loses: { requests: /auth/ } })).openApp();
  await askForCode('mia@example.test');
  expect(await screen.findByText("Can't reach sign-in, try again")).toBeOnTheScreen();
});

test('backing out of the code stays on Sign-in, with the address kept', async () => {
  await (await aPhone()).openApp();
  await askForCode('kim@example.test');
  await tap('Use another address');
  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('kim@example.test');
});

test("Sign-in speaks the first of the phone's languages that the app has", async () => {
  await (await aPhone({ languageTags: ['sv-SE', 'de-AT'] })).openApp();
  expect(await find(TRANSLATIONS.de.signIn.sendCode)).toBeOnTheScreen();
});
