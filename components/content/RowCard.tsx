import {SectionCard} from 'components/content/SectionCard';
import {Separator} from 'components/core/Separator';
import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

/** A card with a separator between each two of its rows. */
export function RowCard({children}: {children: ReactNode}): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <SectionCard style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 4, gap: 0},
});
