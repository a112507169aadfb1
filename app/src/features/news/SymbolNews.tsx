import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { useMessages } from '../../i18n';
import { Button, Card, Divider } from '../../ui';
import { Headline } from './Headline';
import { useFeed } from './stories';

const STEP = 5;

/** A symbol's latest stories, on its Quote Detail. */
export function SymbolNews({ symbol }: { symbol: string }): ReactElement | null {
  const t = useMessages('news');
  const [count, setCount] = useState(STEP);
  const symbols = useMemo(() => [symbol], [symbol]);
  const { stories, hasMore, loadMore } = useFeed(symbols, useIsFocused());
  if (!stories?.length) return null;
  const showMore = (): void => {
    setCount(count + STEP);
    if (count + STEP > stories.length) loadMore();
  };
  return (
    <Card title={t.related} testID="symbol-news">
      {stories.slice(0, count).map((story) => (
        <Fragment key={story.id}>
          <Divider />
          <Headline story={story} />
        </Fragment>
      ))}
      {(hasMore || stories.length > count) && (
        <Button variant="plain" label={t.loadMore} onPress={showMore} />
      )}
    </Card>
  );
}
