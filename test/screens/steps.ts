// What a learner does and sees, in a learner's terms.
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';
import { formatFor } from '../../app/src/i18n/use-format';
import { startOfMonth } from '../../app/src/review/weeks';
import type { TestLearner } from '../support/test-learner';
import { dateInDays } from './given';
import { server } from './server';
import { TestPhone } from './test-phone';

/** A row's spoken label goes on after its title, so a name matches up to a comma. */
const named = (name: string | RegExp) => ({
  name: typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}(,|$)`) : name,
});

export const find = (name: string | RegExp, role = 'button') => screen.findByRole(role, named(name));
export const query = (name: string | RegExp, role = 'button') => screen.queryByRole(role, named(name));

export async function tap(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { ...named(name), disabled: false }));
}

export async function fill(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function openTab(name: string) {
  // The tab bar's buttons have another role on iOS.
  await userEvent.press(await screen.findByRole(/^(tab|button)$/, { name }));
}

export async function aPhone(traits: Partial<TestPhone> = {}) {
  return Object.assign(new TestPhone(await server.url()), traits);
}

/** Opens the app on a phone where the learner is signed in, and waits for its first sync. */
export async function openAppAs({ token, userId }: TestLearner, traits?: Partial<TestPhone>) {
  const phone = await aPhone({ session: JSON.stringify({ token, userId }), ...traits });
  await phone.openApp();
  await find(/Runs left today: \d/);
  return phone;
}

export async function signInOnScreen(email: string) {
  await fill('Email address', email);
  await tap('Email me a code');
  await screen.findByLabelText('6-digit code');
  await fill('6-digit code', await server.codeFor(email));
  await tap('Sign in');
}

/** An empty text gives a blank page. */
export async function photograph(phone: TestPhone, text = 'Solve 3x + 5 = 20') {
  phone.nextPick = { status: 'picked', uri: phone.addTemporaryFile(await server.pagePhoto(text)) };
  await tap('Camera');
}

export async function submitPhoto(phone: TestPhone, text?: string) {
  await tap('Capture');
  await photograph(phone, text);
  await tap('Submit');
}

export async function submitQuestion(question = 'How do I solve 3x + 5 = 20?') {
  await fill('Type a question', question);
  await tap('Submit');
}

/** Has a question explained on another device, then opens its Result on a phone. */
export async function openResultAs(learner: TestLearner, fields?: object) {
  const explanation = await learner.explain(fields);
  const phone = await openAppAs(learner);
  await tap(explanation.title);
  await find('Quiz');
  return { phone, explanation };
}

export async function askFollowUp(question: string) {
  await fill('Your follow-up', question);
  await tap('Send');
}

/** The native header's back button, which a test cannot see. The system reports it in this way. */
export async function goBack() {
  const screens = screen.container.queryAll(
    (element) => element.type === 'RNSScreen' && 'onHeaderBackButtonClicked' in element.props,
  );
  await fireEvent(screens.at(-1), 'headerBackButtonClicked');
}

export async function pullToRefresh() {
  const controls = screen.container.queryAll((element) => element.type === 'RCTRefreshControl');
  await fireEvent(controls.at(-1), 'refresh');
}

/** On a month grid that shows today. The date may be in the month before or after. */
export async function tapDay(date: string) {
  const [month, thisMonth] = [date, dateInDays(0)].map(startOfMonth);
  if (month !== thisMonth) await tap(month < thisMonth ? 'Previous month' : 'Next month');
  await tap(formatFor('en').dayAndDate(date));
}
