import { Row, View } from './layout';
import { Text } from './Text';

/** A row of `figures` (`{ value, label }`) between hairlines. */
export function FigureRow({ figures }) {
  return (
    <Row gap={0} alignItems="stretch" borderTopWidth={1} borderBottomWidth={1} borderColor="$border">
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          flex={1}
          flexBasis={0}
          paddingVertical={11}
          paddingLeft={index && 10}
          borderLeftWidth={index && 1}
          borderColor="$border"
        >
          <Text variant="figure" fontSize={27}>
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Row>
  );
}
