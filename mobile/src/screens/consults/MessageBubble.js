import FileTextIcon from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../api/ApiError';
import { Icon, Row, showError, Text, TextButton, Touchable, View } from '../../components';
import { AttachmentImage, ImageViewer } from '../../components/attachments';
import { useOpenConsultDocument } from '../../hooks/queries/useConsultRoom';
import { buildConsultAttachmentPath } from '../../services/consult.service';
import { isImageType } from '../../utils/consult';
import { formatIdentity, formatTime, joinDetails } from '../../utils/format';

const PHOTO_WIDTH = 208;

function Bubble({ isOwn, senderName, text, status, children }) {
  return (
    <View
      alignSelf={isOwn ? 'flex-end' : 'flex-start'}
      role="group"
      aria-label={senderName}
      maxWidth="80%"
      minWidth={84}
      gap={4}
      marginTop={10}
      paddingHorizontal={13}
      paddingVertical={10}
      borderWidth={1}
      borderRadius={16}
      {...(isOwn
        ? { borderBottomRightRadius: 4, borderColor: '$text', backgroundColor: '$text' }
        : { borderBottomLeftRadius: 4, borderColor: '$border', backgroundColor: '$surface' })}
    >
      {children}
      {text ? (
        <Text color={isOwn ? '$background' : '$text'} userSelect="text">
          {text}
        </Text>
      ) : null}
      <Text variant="caption" textAlign="right" {...(isOwn && { color: '$border' })}>
        {status}
      </Text>
    </View>
  );
}

/** `image` is `{ id, path }` or `{ id, uri }`. */
function Photo({ image, patient }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('consults.chat.openPhoto')}
        onPress={() => setIsOpen(true)}
        minWidth={PHOTO_WIDTH}
        height={(PHOTO_WIDTH * 2) / 3}
        marginTop={3}
        overflow="hidden"
        borderRadius={10}
        backgroundColor="$infoBackground"
      >
        <AttachmentImage key={image.id} path={image.path} uri={image.uri} label="" contentFit="cover" />
      </Touchable>
      {isOpen && (
        <ImageViewer
          images={[image]}
          title={patient.name}
          subtitle={formatIdentity(patient)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function DocumentCard({ fileName, detail, ...touchableProps }) {
  return (
    <Touchable
      flexDirection="row"
      alignItems="center"
      gap={10}
      width={PHOTO_WIDTH}
      marginTop={3}
      padding={10}
      borderRadius={10}
      backgroundColor="$infoBackground"
      {...touchableProps}
    >
      <Icon icon={FileTextIcon} size={26} color="$info" />
      <View flex={1}>
        <Text variant="secondaryStrong" numberOfLines={2}>
          {fileName}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </Touchable>
  );
}

function StoredAttachment({ consult, attachment }) {
  const { t } = useTranslation();
  const openDocument = useOpenConsultDocument(consult.id);
  const { id, fileName, contentType, byteCount } = attachment;
  if (isImageType(contentType)) {
    return <Photo image={{ id, path: buildConsultAttachmentPath(consult.id, id) }} patient={consult.patient} />;
  }
  return (
    <DocumentCard
      fileName={fileName}
      detail={
        openDocument.isPending ? t('consults.chat.opening') : joinDetails('PDF', `${Math.ceil(byteCount / 1024)} KB`)
      }
      disabled={openDocument.isPending}
      onPress={() => openDocument.mutate(attachment, { onError: showError })}
    />
  );
}

/** A ConsultMessage that the server holds. */
export function MessageBubble({ consult, message, isOwn }) {
  const senderName = message.senderId === consult.doctorId ? consult.doctorName : consult.patient.name;
  return (
    <Bubble isOwn={isOwn} senderName={senderName} text={message.text} status={formatTime(message.at, consult.timeZone)}>
      {message.attachment && <StoredAttachment key={message.id} consult={consult} attachment={message.attachment} />}
    </Bubble>
  );
}

function describeFailure(t, { error, hadFile }) {
  if (!error) return t(hadFile ? 'consults.chat.keptWithoutFile' : 'consults.chat.kept');
  return error.code === 'offline' ? t('consults.chat.offline') : describeError(error);
}

/** An OutboxEntry. Retry is not offered after a refusal, which would only be repeated. */
export function OutboxBubble({ consult, entry, onRetry, onRemove }) {
  const { t } = useTranslation();
  const { id, text, file, status, error } = entry;
  const isRefused = error?.status < 500;
  return (
    <View>
      <Bubble
        isOwn
        text={text}
        status={status === 'sent' ? formatTime(entry.at, consult.timeZone) : t(`consults.chat.${status}`)}
      >
        {file && isImageType(file.mimeType) && <Photo image={{ id, uri: file.uri }} patient={consult.patient} />}
        {file && !isImageType(file.mimeType) && <DocumentCard disabled fileName={file.name} detail="PDF" />}
      </Bubble>
      {status === 'failed' && (
        <Row gap={26} paddingVertical={13} paddingLeft={40} justifyContent="flex-end">
          <Text variant="secondary" role="alert" color="$danger" flexShrink={1} textAlign="right">
            {describeFailure(t, entry)}
          </Text>
          <TextButton label={t('common.remove')} color="$textSecondary" onPress={onRemove} />
          {!isRefused && <TextButton label={t('common.retry')} onPress={onRetry} />}
        </Row>
      )}
    </View>
  );
}
