import { ScrollContent, Text, View } from '../../components';
import { useEncounterContext } from './EncounterContext';
import { SaveProblem, SaveState } from './SaveState';

/** The scrolling frame of an editor tab: its title, the draft's save state, and `children`. */
export function EditorSection({ title, children }) {
  const { writer } = useEncounterContext();
  return (
    <ScrollContent gap={14} footerHeight={0}>
      <View>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <SaveState writer={writer} />
      </View>
      <SaveProblem writer={writer} />
      {children}
    </ScrollContent>
  );
}
