import { shorten } from './shorten';

const pushTitleLength = 120;
const pushBodyLength = 400;

interface Names {
  parishName: string;
  groupName?: string | null;
}

interface Words extends Names {
  title: string;
  body: string;
}

export function audienceName({ parishName, groupName }: Names): string {
  return groupName ? `${groupName} · ${parishName}` : parishName;
}

/** Short enough for a push's 4,096 bytes in any script. */
export function pushPreview({ title, body, ...names }: Words) {
  return {
    title: shorten(audienceName(names), pushTitleLength),
    body: shorten(`${title}\n${body}`, pushBodyLength),
  };
}
