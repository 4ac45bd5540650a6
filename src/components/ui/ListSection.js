// A short group of rows in one card. Use GroupedList for a list that can grow.
import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Footnote } from './Footnote';
import { RowDivider } from './RowDivider';
import { SectionHeader } from './SectionHeader';

export const ListSection = ({ title, trailing, footnote, dividerInset, style, children }) => (
  <View style={style}>
    {title && <SectionHeader title={title} trailing={trailing} />}
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
    {footnote && <Footnote text={footnote} />}
  </View>
);
