// Backing up and restoring, without the screens.
import { act, boot, HOUR, kill, store } from './app';
import { newPhone } from './phone/newPhone';

export async function backupOf(app) {
  await act(app.backUp, 1000);
  return phone.shared.pop();
}

/** Resolves to the question that was confirmed, if there was one. */
export async function restore(app, file) {
  phone.pickedFile = file;
  await act(app.restoreBackup, 1000);
  const question = app.useQuestion.getState().question?.text;
  await act(() => app.answerQuestion(true), 1000);
  return question;
}

export const noticeOf = (app) => app.useNotice.getState().text;

/** An hour later, another phone that holds these records. */
export async function bootAnotherPhone(tables) {
  await kill();
  global.phone = newPhone();
  jest.setSystemTime(Date.now() + HOUR);
  store(tables);
  return boot();
}
