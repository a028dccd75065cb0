import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import CameraIcon from 'lucide-react-native/icons/camera';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldMessage, Footer, Icon, IconButton, Input, Pill, PillRow, Row, Text, View } from '../../components';
import { AttachmentImage, CameraDeniedNotice, useImagePicker } from '../../components/attachments';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { isImageType } from '../../utils/consult';
import { useDocumentPicker } from './useDocumentPicker';

const MAX_TEXT_LENGTH = 4000;

const isLostOnLeaving = ({ status, file, isStored }) => status !== 'sent' && (Boolean(file) || !isStored);

function FilePreview({ file, onRemove }) {
  const { t } = useTranslation();
  const isImage = isImageType(file.mimeType);
  return (
    <Row gap={12}>
      <View
        width={52}
        height={52}
        alignItems="center"
        justifyContent="center"
        overflow="hidden"
        borderRadius={10}
        backgroundColor="$infoBackground"
      >
        {isImage ? (
          <AttachmentImage key={file.uri} uri={file.uri} label="" contentFit="cover" />
        ) : (
          <Icon icon={FileTextIcon} size={24} color="$info" />
        )}
      </View>
      <View flex={1}>
        <Text variant="secondaryStrong" numberOfLines={1}>
          {isImage ? t('consults.chat.photo') : file.name}
        </Text>
        <Text variant="secondary">{t('consults.chat.readyToSend')}</Text>
      </View>
      <IconButton icon={XIcon} label={t('consults.chat.removeFile')} onPress={onRemove} />
    </Row>
  );
}

/**
 * Writes messages to the `chat` of `useConsultChat`, and asks before the screen is left with input that is not stored.
 * Use `isHidden` instead of unmounting it, which would drop the text and delete the picked files.
 */
export function MessageComposer({ chat, isHidden }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [file, setFile] = useState();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { pickImages, isPicking, isCameraDenied } = useImagePicker();
  const pickDocument = useDocumentPicker();
  const hasContent = text.trim() !== '' || Boolean(file);
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const canSend = hasContent && !isTooLong && !isPicking;
  useDiscardGuard(hasContent || chat.outbox.some(isLostOnLeaving));

  async function attachFrom(source) {
    const pickedFile = source === 'document' ? await pickDocument() : (await pickImages(source))[0];
    if (!pickedFile) return;
    setFile(pickedFile);
    setIsMenuOpen(false);
  }

  function sendMessage() {
    chat.sendMessage({ text: text.trim(), file });
    setText('');
    setFile(undefined);
  }

  if (isHidden) return null;
  return (
    <Footer>
      {isMenuOpen && isCameraDenied && <CameraDeniedNotice />}
      {isMenuOpen && (
        <PillRow>
          {Object.entries({ camera: CameraIcon, library: ImageIcon, document: FileTextIcon }).map(([source, icon]) => (
            <Pill
              key={source}
              isLarge
              icon={icon}
              label={t(`consults.chat.sources.${source}`)}
              disabled={isPicking}
              onPress={() => attachFrom(source)}
            />
          ))}
        </PillRow>
      )}
      {file && <FilePreview file={file} onRemove={() => setFile(undefined)} />}
      <FieldMessage error={isTooLong && t('fieldErrors.maxLength', { maxLength: MAX_TEXT_LENGTH })} />
      <Row alignItems="flex-end" marginLeft={-10} gap={0}>
        <IconButton
          icon={isMenuOpen ? XIcon : PaperclipIcon}
          label={t('consults.chat.attach')}
          isExpanded={isMenuOpen}
          minHeight={50}
          onPress={() => setIsMenuOpen(!isMenuOpen)}
        />
        <View flex={1} marginRight={8}>
          <Input
            multiline
            rows={text ? undefined : 1}
            label={t('consults.chat.message')}
            placeholder={t('consults.chat.message')}
            value={text}
            onChangeText={setText}
            hasError={isTooLong}
            style={{ minHeight: 46, maxHeight: 132, paddingVertical: 12 }}
          />
        </View>
        <IconButton
          icon={ArrowUpIcon}
          label={t('consults.chat.send')}
          color="$background"
          disabled={!canSend}
          minWidth={50}
          minHeight={50}
          borderRadius="$control"
          backgroundColor={canSend ? '$text' : '$borderStrong'}
          onPress={sendMessage}
        />
      </Row>
    </Footer>
  );
}
