import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { Text, Touchable } from '../../ui';
import { Byline } from './Byline';
import type { Story } from './stories';

export function Headline({ story }: { story: Story }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      role="link"
      testID={`story-${story.id}`}
      style={styles.headline}
      onPress={() => {
        navigation.navigate('NewsDetail', { id: story.id });
      }}
    >
      <Text variant="row">{story.title_ko}</Text>
      <Byline story={story} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ headline: { gap: 6 } });
