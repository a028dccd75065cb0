import { BrandMark, Row, Text } from '../../components';

export function Wordmark() {
  return (
    <Row gap={10} marginTop={24} marginBottom={28}>
      <BrandMark />
      <Text variant="heading">Selasar</Text>
    </Row>
  );
}
