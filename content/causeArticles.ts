import type {ArticleId} from 'content/articleIds';
import type {Cause} from 'types/generated/api';

export const ARTICLE_ID_BY_CAUSE: Record<Cause, ArticleId> = {
  jetStream: 'jetStreams',
  mountainWave: 'mountains',
  convective: 'stormAvoidance',
  thermal: 'warmAir',
};
