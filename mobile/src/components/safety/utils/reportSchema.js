import { object, string } from 'yup';

import catalog from '../../../api/generated/catalog.json';
import { countCodePoints } from '../../../utils/text';

export const MAX_NOTE_LENGTH = catalog.limits.ReportRequest.note.maxLength;

export const reportSchema = object({
  reason: string().required('safety.reasonRequired'),
  note: string()
    .trim()
    .test((note) => countCodePoints(note) <= MAX_NOTE_LENGTH),
});
