import {countWords, formatReadingTime} from 'content/articles/article';
import {ARTICLE_TOPICS, ARTICLES, isArticleId} from 'content/articles/catalog';
import {findWordingViolations} from 'test/support/wording';

const MIN_WORD_COUNT = 150;
const MAX_WORD_COUNT = 300;

function listTexts({title, takeaway, drawingLabel, sections}) {
  return [title, takeaway, drawingLabel, ...sections.flatMap(({heading, text}) => [heading, text])];
}

describe.each(Object.entries(ARTICLES))('%s', (articleId, article) => {
  test('has 150 to 300 words', () => {
    expect(countWords(article)).toBeGreaterThanOrEqual(MIN_WORD_COUNT);
    expect(countWords(article)).toBeLessThanOrEqual(MAX_WORD_COUNT);
  });

  test('has a question as its title', () => {
    expect(article.title).toMatch(/\?$/);
  });

  test('has a takeaway of one sentence', () => {
    expect(article.takeaway).toMatch(/^[^.?]+\.$/);
  });

  test('follows the wording rules', () => {
    expect(listTexts(article).flatMap(findWordingViolations)).toEqual([]);
  });

  test('gives each measurement in both unit systems', () => {
    const unconvertedMeasurement = / [\d,.]+ (feet|meters|miles|kilometers)(?!( per hour)? \(\d)/;

    expect(listTexts(article).join(' ')).not.toMatch(unconvertedMeasurement);
  });

  test('links to three other articles', () => {
    expect(new Set(article.relatedIds.filter(relatedId => relatedId !== articleId)).size).toBe(3);
  });
});

test.each(['turbulence', 'intensities', 'seatBeltSign'])(
  '%s says that bumps can injure unbelted people',
  articleId => {
    const injurySection = ARTICLES[articleId].sections.find(({text}) => text.includes('injure'));

    expect(injurySection.text).toMatch(/unbelted|not wearing a seat belt/);
  },
);

test('the topics list each of the 16 articles once', () => {
  const listedIds = ARTICLE_TOPICS.flatMap(topic => topic.articleIds);

  expect(listedIds).toHaveLength(16);
  expect(new Set(listedIds)).toEqual(new Set(Object.keys(ARTICLES)));
});

test.each([
  [200, '1 min read'],
  [201, '2 min read'],
])('%d words are a %s', (wordCount, expectedText) => {
  const article = {takeaway: Array(wordCount).fill('word').join(' '), sections: []};

  expect(formatReadingTime(article)).toBe(expectedText);
});

test.each(['', 'unknown', 'constructor', '__proto__'])('"%s" is not an article id', value => {
  expect(isArticleId(value)).toBe(false);
});
