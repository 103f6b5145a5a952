import { officeIdSchema } from '@parvis/contract/offices/schema';
import { z, type ZodType } from 'zod';

/** An absent or null field reads as the empty string. */
const optionalTextSchema = z
  .union([z.string(), z.number(), z.boolean()])
  .nullish()
  .transform((value) =>
    String(value ?? '')
      .replace(/\s+/g, ' ')
      .trim(),
  );

/** The API encodes each list as a JSON string, and its exports may hold real arrays. */
function createListSchema<Item>(itemSchema: ZodType<Item>): ZodType<Item[]> {
  return z.preprocess((value, context) => {
    if (typeof value !== 'string') return value ?? [];
    try {
      return JSON.parse(value || '[]') ?? [];
    } catch {
      context.addIssue('Expected a JSON-encoded list');
      return z.NEVER;
    }
  }, z.array(itemSchema));
}

/** A malformed list reads as null, for an optional detail of an office. */
function createLenientListSchema<Item>(itemSchema: ZodType<Item>): ZodType<Item[] | null> {
  return createListSchema(itemSchema).or(z.null()).catch(null);
}

/** The fields that are requested and kept. The staff field, `affectation_personne`, is neither. */
export const directoryRecordSchema = z.object({
  id: officeIdSchema,
  nom: optionalTextSchema,
  code_insee_commune: optionalTextSchema,
  statut_de_diffusion: optionalTextSchema,
  commentaire_plage_ouverture: optionalTextSchema,
  pivot: createListSchema(
    z.object({
      type_service_local: optionalTextSchema,
      code_insee_commune: z.array(optionalTextSchema).nullish(),
    }),
  ),
  adresse: createListSchema(
    z.object({
      type_adresse: optionalTextSchema,
      complement1: optionalTextSchema,
      complement2: optionalTextSchema,
      numero_voie: optionalTextSchema,
      code_postal: optionalTextSchema,
      nom_commune: optionalTextSchema,
      latitude: optionalTextSchema,
      longitude: optionalTextSchema,
      accessibilite: optionalTextSchema,
      note_accessibilite: optionalTextSchema,
    }),
  ),
  plage_ouverture: createLenientListSchema(
    z.object({
      nom_jour_debut: optionalTextSchema,
      nom_jour_fin: optionalTextSchema,
      valeur_heure_debut_1: optionalTextSchema,
      valeur_heure_fin_1: optionalTextSchema,
      valeur_heure_debut_2: optionalTextSchema,
      valeur_heure_fin_2: optionalTextSchema,
      commentaire: optionalTextSchema,
    }),
  ),
  telephone: createLenientListSchema(z.object({ valeur: optionalTextSchema })),
  site_internet: createLenientListSchema(z.object({ valeur: optionalTextSchema })),
});

export type DirectoryRecord = z.infer<typeof directoryRecordSchema>;
