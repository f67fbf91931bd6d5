import { getSuccessBody } from '../../support/apiClient';
import { getInput, tapButton, tapTab } from '../support/actions';
import { SCREEN_VARIANTS } from '../support/screenAudit';

const ENGLISH = SCREEN_VARIANTS[0].strings;

export async function openGuideLink(page, title, strings = ENGLISH) {
  await tapTab(page, strings.common.tabs.Guide);
  await tapButton(page, new RegExp(`^${title},`));
}

export async function submitBehavior(page, text, { guidance } = ENGLISH) {
  await getInput(page, guidance.explainer.label).fill(text);
  await tapButton(page, guidance.explainer.submit);
}

export async function sendMessage(page, text, { guidance } = ENGLISH) {
  await getInput(page, guidance.assistant.label).fill(text);
  await tapButton(page, guidance.assistant.send);
}

export async function postQuestions({ owner, baby }, kind, texts) {
  for (const text of texts) {
    getSuccessBody(await owner.api.post(`/ai/${kind}`, { babyId: baby.id, text, language: 'en' }));
  }
}

/** Returns an array that collects the questions that `page` sends from now on. */
export function recordQuestionRequests(page) {
  const requests = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().includes('/ai/')) requests.push(request.url());
  });
  return requests;
}
