import type { FormDefinition, FormValues } from '@parvis/contract/forms/definition';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createFormOutput, type FormOutput } from '../../services/forms/pdf-files';
import { useSession } from '../use-session';

/** Fills the form. If the download of its blank PDF failed, tries again when the network returns. */
export function useFormOutput(
  definition: FormDefinition,
  fields: FormValues,
  isEnabled: boolean,
): UseQueryResult<FormOutput> {
  const session = useSession();
  return useQuery({
    queryKey: ['formOutput', definition.code, fields],
    queryFn: () => createFormOutput(session, definition, fields, new Date()),
    enabled: isEnabled,
    staleTime: ({ state }) => (state.data?.status === 'unavailable' ? 0 : Infinity),
    gcTime: 0,
  });
}
