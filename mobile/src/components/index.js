export { requestConfirmation, showError, showToast } from '../store/overlays';
export { Avatar } from './Avatar';
export { Button, IconButton, TextButton } from './Button';
export { Chip } from './Chip';
export { DateColumn } from './DateColumn';
export { ErrorBoundary } from './ErrorBoundary';
export { FigureRow } from './FigureRow';
export {
  ChoiceField,
  DateField,
  Field,
  FieldMessage,
  SelectField,
  SwitchField,
  SwitchRow,
  TextField,
} from './form/fields';
export { FormScreen, FormSheet, ReasonSheet, SubmitButton } from './form/FormScreen';
export { Input, SearchField } from './form/Input';
export { Sparkline } from './graphs/Sparkline';
export { Header, TitleHeader } from './Header';
export { BrandMark, Icon } from './Icon';
export { Card, cardStyle, Divider, overlayStyle, Row, Section, View } from './layout';
export { DetailRow, ListRow } from './ListRow';
export { ErrorNotice, Notice } from './Notice';
export { OptionSheet } from './OptionSheet';
export { OverlayHost } from './OverlayHost';
export { ChartHeader } from './patient/ChartHeader';
export { InsuranceChip, PatientHeader, VisitStatusChip } from './patient/PatientHeader';
export { NoMatchesState, PatientResults } from './patient/PatientResults';
export { PatientRow, useItemsWithQueuedReadings } from './patient/PatientRow';
export { RemoveAllergyButton } from './patient/RemoveAllergyButton';
export { ChoicePills, Pill, PillRow, SelectPill } from './Pill';
export { QueryScreen } from './QueryScreen';
export { List, QueryList, QueryView, StaleDataNotice } from './QueryView';
export { Footer, Screen, ScrollContent } from './Screen';
export { FullScreenModal, Sheet } from './Sheet';
export { EmptyState, ErrorState, ModuleDisabledState, NotAllowedState, SkeletonBlock, SkeletonRows } from './states';
export { renderTabBar, TabBar } from './TabBar';
export { Greeting, Text } from './Text';
export { Touchable } from './Touchable';
export { AlertCard, getAlertTitle, RespondSheet } from './vitals/AlertCard';
export { ScoreBadge } from './vitals/ScoreBadge';
