// The editor's list of questions, of which one is expanded at a time.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import { buildQuestion, MAX_QUESTION_COUNT } from '../../rules/surveyForm';
import { ReorderableList } from '../common';
import { useFormField } from '../ui';
import { QuestionEditor } from './QuestionEditor';

export const QuestionsField = () => {
  const { t } = useTranslation('surveys', { keyPrefix: 'editor' });
  const { value: questions, setValue } = useFormField('questions');
  const [selectedId, setSelectedId] = useState(null);
  const toggleQuestion = useCallback(
    id => setSelectedId(current => (current === id ? null : id)),
    [],
  );

  const addQuestion = () => {
    const question = buildQuestion({ id: uuid.v4() });
    setValue([...questions, question]);
    setSelectedId(question.id);
  };

  return (
    <ReorderableList
      title={t('questions')}
      items={questions}
      getLabel={question => question.text || t('untitled')}
      renderItem={({ item, index }) => (
        <QuestionEditor
          index={index}
          isSelected={item.id === selectedId}
          onToggle={toggleQuestion}
          onRemove={() => setValue(questions.filter(question => question !== item))}
        />
      )}
      onChange={setValue}
      addLabel={t('addQuestion')}
      maxCount={MAX_QUESTION_COUNT}
      footnote={
        questions.length === MAX_QUESTION_COUNT
          ? t('questionLimit', { maximum: MAX_QUESTION_COUNT })
          : undefined
      }
      onAdd={addQuestion}
    />
  );
};
