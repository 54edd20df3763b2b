import {PressableArea} from 'components/core/PressableArea';
import {ArticleThumbnail} from 'components/learn/ArticleDrawing';
import {AppText} from 'components/text/AppText';
import type {ArticleId} from 'content/articleIds';
import {formatReadingTime} from 'content/articles/article';
import {ARTICLES} from 'content/articles/catalog';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CARD_PADDING, CARD_RADIUS} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';

interface ArticleCardProps {
  articleId: ArticleId;
  /** Enlarges the title and adds the takeaway. */
  isFeatured: boolean;
  onPress: () => void;
}

export function ArticleCard({articleId, isFeatured, onPress}: ArticleCardProps): ReactNode {
  const styles = useStyles();
  const article = ARTICLES[articleId];
  return (
    <PressableArea onPress={onPress} style={styles.card}>
      <ArticleThumbnail articleId={articleId} />
      <View style={[styles.text, isFeatured && styles.featuredText]}>
        <AppText variant={isFeatured ? 'heading' : 'bodyStrong'}>{article.title}</AppText>
        {isFeatured && (
          <AppText variant="detail" color="secondary">
            {article.takeaway}
          </AppText>
        )}
        <AppText variant="caption" color="secondary">
          {formatReadingTime(article)}
        </AppText>
      </View>
    </PressableArea>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: {
    flex: 1,
    borderRadius: CARD_RADIUS,
    backgroundColor: theme.surface,
    boxShadow: theme.cardShadow,
  },
  text: {flexGrow: 1, justifyContent: 'space-between', gap: 4, padding: 12},
  featuredText: {padding: CARD_PADDING},
}));
