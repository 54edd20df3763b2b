import type {ArticleId} from 'content/articleIds';

const READING_WORDS_PER_MINUTE = 200;

export interface Article {
  title: string;
  /** The answer in one sentence. */
  takeaway: string;
  /** What a screen reader says for the drawing. */
  drawingLabel: string;
  sections: {heading: string; text: string}[];
  relatedIds: ArticleId[];
}

export function countWords({takeaway, sections}: Article): number {
  const texts = [takeaway, ...sections.flatMap(({heading, text}) => [heading, text])];
  return texts.join(' ').split(/\s+/).length;
}

/** "2 min read", rounded up. */
export function formatReadingTime(article: Article): string {
  return `${Math.ceil(countWords(article) / READING_WORDS_PER_MINUTE)} min read`;
}
