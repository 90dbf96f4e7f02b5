import type { Finding } from '../findings';
import { inForce } from '../meaning/outline';
import { unread } from '../meaning/verdict';
import { reasons } from '../reasons';

/** A heading is reported as unread if it has nothing under it, or is not about one of our subjects. */
export function questionEmptyHeadings(findings: Finding[]): Finding[] {
  const entries = findings.filter(({ verdict }) => verdict.kind !== 'heading');
  const used = new Set(entries.flatMap(({ outline }) => outline));

  return findings.map((finding) => {
    if (finding.verdict.kind !== 'heading') return finding;

    const { labels } = finding.verdict;
    const reason = inForce(labels).subject?.reason;
    if (!reason && labels.some((label) => used.has(label))) return finding;

    const isKnown = reason !== undefined && reason !== reasons.unclearSubject;
    return { ...finding, verdict: unread(isKnown ? reason : reasons.noTime) };
  });
}
