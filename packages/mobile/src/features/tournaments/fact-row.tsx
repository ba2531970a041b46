import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';

export function FactRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <View style={styles.icon}>
        <Icon name={icon} size={18} color="textSecondary" />
      </View>
      <Text color="neutral">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 1 } });
