// The form that completes an onboarding task of any type.
import { useEffect, useMemo, useRef } from 'react';

import { useApi } from '../context/SessionContext';
import { buildCompletionSchema } from '../rules/onboardingForms';
import { uploadImage } from '../services/upload.service';
import { useDraft } from './useDraft';
import { useForm } from './useForm';
import { useCompleteTask } from './useOnboarding';

/**
 * The values are `answers`, `isAccepted` and `photos`, where a photo is `{ id }` once it is on the
 * server and `{ uri }` before. Answers are kept as a draft until they are sent.
 */
export const useTaskForm = ({ task, fields, answers, photos }, onCompleted) => {
  const api = useApi();
  const completeTask = useCompleteTask(task.id);
  const { savedValues, saveDraft, deleteDraft } = useDraft(`onboarding-task-${task.id}`);
  const schema = useMemo(() => buildCompletionSchema(task.type, fields), [task.type, fields]);
  // A second attempt does not upload a photo again.
  const photoIdsByUri = useRef(new Map()).current;

  const uploadPhotos = async chosenPhotos => {
    for (const { id, uri } of chosenPhotos) {
      if (!id && !photoIdsByUri.has(uri)) {
        photoIdsByUri.set(uri, (await uploadImage(api, { purpose: 'onboarding', uri })).id);
      }
    }
    return chosenPhotos.map(({ id, uri }) => id ?? photoIdsByUri.get(uri));
  };

  const form = useForm({
    initialValues: {
      answers: savedValues ?? fields.map((_, index) => answers[index] ?? ''),
      photos: photos.map(({ id }) => ({ id })),
      isAccepted: false,
    },
    schema,
    onSubmit: async values => {
      await completeTask.mutateAsync({
        answers: values.answers,
        photoIds: await uploadPhotos(values.photos),
      });
      await deleteDraft();
      onCompleted();
    },
  });

  const typedAnswers = form.values.answers;
  const savedAnswersRef = useRef(typedAnswers);
  useEffect(() => {
    if (typedAnswers !== savedAnswersRef.current) {
      savedAnswersRef.current = typedAnswers;
      saveDraft(typedAnswers);
    }
  }, [typedAnswers, saveDraft]);

  return form;
};
