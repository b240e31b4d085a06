import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/basics/Button.js';
import { useAction } from '../../../hooks/useAction.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useToast } from '../../../hooks/useToast.js';
import { emailDiagram, shareDiagram } from '../../../services/diagramExports.js';
import ExportModal from './ExportModal.js';

const ExportButtons = ({ client, makePaper }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const [isOpen, setOpen] = useState(false);

  const email = async (format) => {
    const paper = makePaper();
    const { title, subtitle } = paper;
    const outcome = await emailDiagram(device, paper, format, {
      to: client.contactEmail,
      subject: t('diagram.export.subject', { title, subtitle }),
      body: t('diagram.export.body', { title }),
    });
    if (outcome?.isSavedAsDraft) toast(t('diagram.export.draftSaved'));
  };
  const [emailPng, isEmailing] = useAction(() => email('png'));

  return (
    <>
      <Button
        label={t('diagram.export.action')}
        icon="tray-arrow-down"
        iconOnly="phone"
        variant="header"
        disabled={isEmailing}
        onPress={() => setOpen(true)}
      />
      <Button
        label={t('diagram.export.emailToClient')}
        icon="email-outline"
        iconOnly="phone"
        variant="headerPrimary"
        busy={isEmailing}
        onPress={emailPng}
      />
      {isOpen && (
        <ExportModal
          recipient={client.contactEmail}
          onSave={(format) => shareDiagram(device, makePaper(), format)}
          onEmail={email}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default ExportButtons;
