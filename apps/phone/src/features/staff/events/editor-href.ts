import type { EditTarget } from '@parish/editing';
import type { Href } from 'expo-router';

export function editorHref(parishId: string, target: EditTarget): Href {
  return { pathname: '/staff/[parishId]/events/[id]/edit', params: { parishId, ...target } };
}
