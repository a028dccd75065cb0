import { Row, ScrollContent, Text } from '../../components';
import { useEncounterContext } from './EncounterContext';
import { SaveProblem, SaveState } from './SaveState';

/** The scrolling frame of an editor tab: its title, the draft's save state, and `children`. */
export function EditorSection({ title, children }) {
  const { writer } = useEncounterContext();
  return (
    <ScrollContent gap={14} footerHeight={0}>
      <Row justifyContent="space-between">
        <Text variant="heading" role="heading" flexShrink={1}>
          {title}
        </Text>
        <SaveState writer={writer} />
      </Row>
      <SaveProblem writer={writer} />
      {children}
    </ScrollContent>
  );
}
