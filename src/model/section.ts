import { z } from 'zod';

import { idSchema, indexSchema } from './commonSchemas';
import { createRequiredTextSchema } from './fieldSchemas';

export const SECTION_NAME_MAX_LENGTH = 60;

export const sectionFieldsSchema = z.object({
  name: createRequiredTextSchema(SECTION_NAME_MAX_LENGTH),
  /** The number of songs above the heading. A section ends where the next one starts. */
  startPosition: indexSchema,
});

export const sectionSchema = sectionFieldsSchema.extend({
  id: idSchema,
  setlistId: idSchema,
  /** The index among the setlist's sections. Orders empty sections, which share a start. */
  position: indexSchema,
});

export type SectionFields = z.infer<typeof sectionFieldsSchema>;
export type SetlistSection = z.infer<typeof sectionSchema>;
