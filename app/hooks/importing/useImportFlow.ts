import {
  findMatchingBaby,
  readFiles,
  type ImportChild,
  type ImportContents,
} from '@aydede/core/importing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '@/data/api/errors';
import { selectBaby } from '@/data/babies/babyCache';
import { createBaby } from '@/data/babies/babyRequests';
import { createId } from '@/data/ids';
import { yieldToEventLoop } from '@/data/importing/batches';
import { planImport, type Assignment, type TargetBaby } from '@/data/importing/planImport';
import { saveImport, undoLastImport } from '@/data/importing/saveImport';
import { getErrorMessage } from '@/locales/errorMessages';
import type { PickedFile } from '@/platform/documents/types';
import { getServices } from '@/platform/services';
import { useBabies } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { showToast } from '@/stores/toast';
import type { ImportPreview, ImportStep, ImportTask } from './importSteps';

const START_STEP: ImportStep = { name: 'start' };

/** Runs an import as a sequence of steps. Nothing is written until the preview is confirmed. */
export function useImportFlow() {
  const { t } = useTranslation('importing');
  const account = useAccount();
  const babies = useBabies();
  const [step, setStep] = useState(START_STEP);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isNewBaby = (baby: TargetBaby) => !babies.some(({ id }) => id === baby.id);

  function showProgress(task: ImportTask) {
    let shownPercent = 0;
    setStep({ name: 'progress', task, percent: 0 });
    return (fraction: number) => {
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent) setStep({ name: 'progress', task, percent });
      shownPercent = percent;
    };
  }

  async function runAction(stepOnError: ImportStep, action: () => Promise<void>) {
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      // The generic message says that nothing changed, which is false for a partial import.
      setErrorMessage(getErrorCode(error) === 'unknown' ? t('failed') : getErrorMessage(error));
      setStep(stepOnError);
    }
  }

  async function readPickedFiles(files: PickedFile[]): Promise<ImportContents> {
    const onProgress = showProgress('reading');
    return readFiles(
      files,
      async (question) => {
        const answer = await new Promise<string>((onAnswer) =>
          setStep({ name: 'question', question, onAnswer }),
        );
        showProgress('reading');
        return answer;
      },
      (fraction) => {
        onProgress(fraction);
        return yieldToEventLoop();
      },
    );
  }

  function askForBaby(child: ImportChild, assignments: Assignment[]): Promise<TargetBaby> {
    const newBabies = new Set(assignments.map(({ baby }) => baby).filter(isNewBaby));
    const prompt = { child, babies: [...babies, ...newBabies], promptId: createId() };
    return new Promise((onChoose) => setStep({ name: 'baby', ...prompt, onChoose }));
  }

  async function showPreview(contents: ImportContents, assignments: Assignment[]) {
    const planned = await planImport(account, assignments, showProgress('comparing'));
    setStep({ name: 'preview', preview: { contents, assignments: planned } });
  }

  async function chooseFiles() {
    const files = await getServices().pickFiles();
    if (files.length === 0) return;
    const contents = await readPickedFiles(files).finally(() =>
      files.forEach((file) => file.deleteCopy()),
    );
    const { apps, children, refusedFiles } = contents;
    if (apps.length === 0) return setStep({ name: 'start', refusedFiles });

    const assignments: Assignment[] = [];
    for (const child of children) {
      const baby = findMatchingBaby(child, children, babies);
      assignments.push({ child, baby: baby ?? (await askForBaby(child, assignments)) });
    }
    await showPreview(contents, assignments);
  }

  async function changeBaby({ contents, assignments }: ImportPreview, child: ImportChild) {
    const baby = await askForBaby(child, assignments);
    await showPreview(
      contents,
      assignments.map((assignment) => (assignment.child === child ? { child, baby } : assignment)),
    );
  }

  async function confirmImport({ assignments }: ImportPreview, restoresDeleted: boolean) {
    const onProgress = showProgress('saving');
    const targetBabies = [...new Set(assignments.map(({ baby }) => baby))];
    for (const { id, ...profile } of targetBabies.filter(isNewBaby)) {
      await createBaby(account, id, profile);
    }
    const babyChanges = assignments.map(({ baby, plan }) => ({
      babyId: baby.id,
      changes: plan.newChanges.concat(restoresDeleted ? plan.deletedChanges : []),
    }));
    const recordCount = await saveImport(account, babyChanges, onProgress);
    if (targetBabies[0]) await selectBaby(account, targetBabies[0].id);
    setStep({ name: 'done', recordCount });
  }

  async function undoImport() {
    const count = await undoLastImport(account, showProgress('undoing'));
    showToast({ message: t('undo.done', { count }) });
    setStep(START_STEP);
  }

  return {
    step,
    errorMessage,
    chooseFiles: () => runAction(START_STEP, chooseFiles),
    changeBaby: (preview: ImportPreview, child: ImportChild) =>
      runAction(step, () => changeBaby(preview, child)),
    confirmImport: (preview: ImportPreview, restoresDeleted: boolean) =>
      runAction(step, () => confirmImport(preview, restoresDeleted)),
    undoImport: () => runAction(START_STEP, undoImport),
  };
}
