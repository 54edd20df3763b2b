import type {SharedLink, ShareSheet} from 'services/shareSheet';

export function createFakeShareSheet(): ShareSheet & {sharedLinks: SharedLink[]} {
  const sharedLinks: SharedLink[] = [];
  return {sharedLinks, shareLink: link => Promise.resolve(void sharedLinks.push(link))};
}
