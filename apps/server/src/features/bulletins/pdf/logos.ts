import { heightOf, widthOf } from '../page-layout/geometry';
import type { PageContent, Picture } from '../page-layout/page';

/** The share of a page's height that a header or a footer may take. */
const marginShare = 0.16;
const largestLogoPoints = 80;

/** Leaves out a picture that is on several pages, if it is small or in a header or a footer. */
export function withoutLogos<Page extends PageContent>(pages: Page[]): Page[] {
  function isRepeated({ part }: Picture) {
    return pages.filter(({ pictures }) => pictures.some((other) => other.part === part)).length > 1;
  }

  return pages.map((page) => ({
    ...page,
    pictures: page.pictures.filter((picture) => !(mayBeLogo(picture, page) && isRepeated(picture))),
  }));
}

function mayBeLogo(picture: Picture, { height }: PageContent): boolean {
  const isInMargin =
    picture.bottom < height * marginShare || picture.top > height * (1 - marginShare);

  return isInMargin || Math.max(widthOf(picture), heightOf(picture)) <= largestLogoPoints;
}
