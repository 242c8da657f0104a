import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { aLearner, server } from '../../../test/screens/server';
import { askFollowUp, fill, find, goBack, openAppAs, openResultAs, tap } from '../../../test/screens/steps';

async function openThread(options?: { premium: boolean }) {
  const opened = await openResultAs(await aLearner(options));
  await tap('Ask follow-up');
  return opened;
}

test('an answer is shown with its formulas while it is written', async () => {
  await server.modelStalls('followUp');
  await openThread();
  await askFollowUp('Why both sides?');
  expect(await screen.findByLabelText(/^a = b/)).toBeOnTheScreen();
  expect(screen.getByText('Writing an answer…')).toBeOnTheScreen();
});

test('premium counts to twenty', async () => {
  await openThread({ premium: true });
  await askFollowUp('Why both sides?');
  expect(await screen.findByText('1 of 20')).toBeOnTheScreen();
});

test('a failed follow-up gives back its slot and its question', async () => {
  await server.modelFails('followUp');
  await openThread();
  await askFollowUp('Why both sides?');
  await screen.findByText('Busy, try again shortly');
  expect(screen.getByText('0 of 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your follow-up')).toHaveDisplayValue('Why both sides?');
});

test('a question that is sent again after a lost reply is asked once', async () => {
  const { phone } = await openThread();
  phone.loses = { replies: /./ };
  await askFollowUp('Why both sides?');
  await screen.findByText(/Couldn't reach the server/);
  phone.loses = {};
  await tap('Send');
  await screen.findByText(/This is a sample answer/);
  expect(await server.modelCalls('followUp')).toHaveLength(1);
});

test('a thread from another device is readable offline', async () => {
  const learner = await aLearner();
  const { id } = await learner.explain({ typedText: 'Tides' });
  await learner.followUp(id, 'Why twice a day?');
  const phone = await openAppAs(learner);
  await find('Tides');
  phone.setOnline(false);
  await phone.restartApp();
  await tap('Tides');
  await tap('Ask follow-up');
  expect(await screen.findByText('Why twice a day?')).toBeOnTheScreen();
});

test('leaving a half-typed question asks first', async () => {
  await openThread();
  await fill('Your follow-up', 'Why do we');
  await goBack();
  expect(await screen.findByText('Leave without sending?')).toBeOnTheScreen();
});
