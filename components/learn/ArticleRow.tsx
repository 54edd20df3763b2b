import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import type {ArticleId} from 'content/articleIds';
import {formatReadingTime} from 'content/articles/article';
import {ARTICLES} from 'content/articles/catalog';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';

/** A link to an explainer, for use in a `RowCard`. */
export function ArticleRow({articleId}: {articleId: ArticleId}): ReactNode {
  const navigation = useRootNavigation();
  const article = ARTICLES[articleId];
  return (
    <ListRow
      leading={<IconTile icon="book" />}
      title={article.title}
      subtitle={formatReadingTime(article)}
      onPress={() => navigation.push('Article', {articleId})}
    />
  );
}
