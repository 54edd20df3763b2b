import {ActionButton} from 'components/content/ActionButton';
import {DisclaimerFooter} from 'components/content/DisclaimerFooter';
import {RowCard} from 'components/content/RowCard';
import {SectionCard} from 'components/content/SectionCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {ScrollPage} from 'components/core/ScrollPage';
import {ArticleDrawing} from 'components/learn/ArticleDrawing';
import {ArticleRow} from 'components/learn/ArticleRow';
import {AppText} from 'components/text/AppText';
import {OverlineText} from 'components/text/OverlineText';
import type {ArticleId} from 'content/articleIds';
import {formatReadingTime} from 'content/articles/article';
import {ARTICLES} from 'content/articles/catalog';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TEXT_VARIANTS} from 'theme/typography';
import {useFontScale, useIsLargeText} from 'theme/useFontScale';

// Paragraphs need a larger size and more leading than the labels of the interface.
const READING_FONT_SIZE = 17;
const READING_LINE_HEIGHT = 26;

interface ArticlePageProps {
  articleId: ArticleId;
  onStartBreathing: () => void;
}

export function ArticlePage({articleId, onStartBreathing}: ArticlePageProps): ReactNode {
  const article = ARTICLES[articleId];
  const isLargeText = useIsLargeText();
  const scale = Math.min(useFontScale(), TEXT_VARIANTS.body.maxScale);
  const readingStyle = {
    fontSize: READING_FONT_SIZE * scale,
    lineHeight: READING_LINE_HEIGHT * scale,
  };
  return (
    <ScrollPage>
      <View style={styles.header}>
        <AppText role="heading" variant="display">
          {article.title}
        </AppText>
        <AppText variant="detail" color="secondary">
          {formatReadingTime(article)}
        </AppText>
      </View>
      <ArticleDrawing articleId={articleId} />
      {/* The labels inside a drawing have a fixed size, so large text gets a caption. */}
      {isLargeText && (
        <AppText aria-hidden variant="caption" color="secondary" style={styles.header}>
          {article.drawingLabel}
        </AppText>
      )}
      <SectionCard style={styles.takeaway}>
        <OverlineText color="primary">The short answer</OverlineText>
        <AppText variant="bodyStrong" style={readingStyle}>
          {article.takeaway}
        </AppText>
      </SectionCard>
      <View style={styles.body}>
        {article.sections.map(({heading, text}) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            <AppText style={readingStyle}>{text}</AppText>
          </View>
        ))}
      </View>
      <ActionButton
        label="Breathe with me"
        icon="leaf"
        emphasis="tinted"
        onPress={onStartBreathing}
      />
      <SectionHeading title="You might also wonder" />
      <RowCard>
        {article.relatedIds.map(relatedId => (
          <ArticleRow key={relatedId} articleId={relatedId} />
        ))}
      </RowCard>
      <DisclaimerFooter />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  header: {gap: 4, paddingHorizontal: 4, paddingBottom: 4},
  takeaway: {gap: 4},
  body: {gap: 24, paddingHorizontal: 4, paddingVertical: 12},
  section: {gap: 6},
});
