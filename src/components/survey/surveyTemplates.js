// The starter surveys. Their wording is `templates.<key>` in surveys.json.
import { hasOptions } from '../../rules/surveys';

export const SURVEY_TEMPLATES = [
  {
    key: 'pulse',
    icon: 'heart-pulse',
    kindsById: {
      workload: 'scale',
      tools: 'scale',
      recognition: 'scale',
      voice: 'scale',
      priority: 'single',
      comment: 'text',
    },
  },
  {
    key: 'safety',
    icon: 'shield-check-outline',
    kindsById: {
      respect: 'scale',
      mistakes: 'scale',
      action: 'scale',
      contacts: 'multiple',
      comment: 'text',
    },
  },
];

/** Returns the editor's initial content in the current language. */
export const buildFromTemplate = ({ key, kindsById }, t) => ({
  title: t(`templates.${key}.title`),
  questions: Object.entries(kindsById).map(([id, kind]) => ({
    id,
    kind,
    text: t(`templates.${key}.${id}`),
    options: hasOptions(kind)
      ? Object.values(t(`templates.${key}.options`, { returnObjects: true }))
      : [],
    isOptional: kind === 'text',
  })),
});
