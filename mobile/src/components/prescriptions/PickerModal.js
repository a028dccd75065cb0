import { SearchField } from '../form/Input';
import { View } from '../layout';
import { QueryList } from '../QueryView';
import { Header } from '../Header';
import { FullScreenModal } from '../Sheet';

/** A full-screen search over `query`. `header` stays above the results, and `children` are sheets that open from it. */
export function PickerModal({ title, subtitle, placeholder, header, onSearch, onClose, children, ...listProps }) {
  return (
    <FullScreenModal onClose={onClose}>
      <Header isModal title={title} subtitle={subtitle} onBack={onClose}>
        <SearchField autoFocus placeholder={placeholder} onSearch={onSearch} />
      </Header>
      {header ? <View paddingHorizontal="$screen">{header}</View> : null}
      <QueryList {...listProps} />
      {children}
    </FullScreenModal>
  );
}
