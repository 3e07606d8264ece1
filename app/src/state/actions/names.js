// Like a moderator's other decisions, these skip the outbox. Each resolves to { plan } or { problem }.

import { t } from '@/data/translate';
import { Refusal } from '@/state/utilities/network/errors';
import fetchPairs from '@/state/utilities/request/fetchPairs';
import postDecision from '@/state/utilities/request/postDecision';
import postNameChange from '@/state/utilities/request/postNameChange';

import { showToast } from './toast';

export const previewNameChange = (store, change) =>
  postNameChange(change, { isPreview: true }).then(
    ({ reply }) => ({ plan: reply }),
    (error) => ({ problem: error.message })
  );

/** Carries out what a preview gave. Repeating it after a lost reply does no harm. */
export const changeName = async (store, plan) => {
  try {
    await postNameChange(plan);
  } catch (error) {
    const reason = error.message;
    return { problem: error instanceof Refusal ? reason : t('names.notKnown', { reason }) };
  }
  showToast(store, plan.isMerge ? t('names.merged') : t('names.renamed'));
  return { plan };
};

export const loadPairs = async () => (await fetchPairs()).reply.pairs;

export const partTowns = (store, { town, spelling }) =>
  postDecision('spellings/part', { town, spelling }).then(
    () => ({}),
    (error) => ({ problem: error.message })
  );
