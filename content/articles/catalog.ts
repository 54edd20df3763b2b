import type {ArticleId} from 'content/articleIds';
import {AIRCRAFT_ARTICLES} from 'content/articles/aircraftArticles';
import type {Article} from 'content/articles/article';
import {BUMP_ARTICLES} from 'content/articles/bumpArticles';
import {CABIN_ARTICLES} from 'content/articles/cabinArticles';
import {WEATHER_ARTICLES} from 'content/articles/weatherArticles';

export const ARTICLES: Record<ArticleId, Article> = {
  ...BUMP_ARTICLES,
  ...WEATHER_ARTICLES,
  ...AIRCRAFT_ARTICLES,
  ...CABIN_ARTICLES,
};

export const ARTICLE_TOPICS: {title: string; articleIds: ArticleId[]}[] = [
  {title: 'The bumps', articleIds: ['turbulence', 'intensities', 'fallingFeeling']},
  {title: 'In your seat', articleIds: ['sounds', 'fearInTheBody', 'seatBeltSign', 'circling']},
  {title: 'The plane', articleIds: ['wingFlex', 'engines', 'aircraftAge']},
  {
    title: 'The weather',
    articleIds: [
      'stormAvoidance',
      'lightning',
      'jetStreams',
      'mountains',
      'warmAir',
      'forecastMethod',
    ],
  },
];

export function isArticleId(value: string): value is ArticleId {
  return Object.keys(ARTICLES).includes(value);
}
