import { languages, type Language } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, IconRow, Label, Sheet } from '@/components/base';
import { useAppNavigation } from '@/hooks/navigation';

interface OwnerPdfSheetProps {
  /** Names the document in the viewer. */
  title: string;
  pathIn: (language: Language) => string;
  /** Some of what it should hold is still in the outbox. */
  incomplete: boolean;
  onClose: () => void;
}

export function OwnerPdfSheet({
  title,
  pathIn,
  incomplete,
  onClose,
}: OwnerPdfSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Sheet title={t('reports.ownerPdf')} onClose={onClose}>
      <Label variant="detail">{t('reports.pdfLeavesOut')}</Label>
      {incomplete && <Banner icon="time" text={t('reports.pdfLacksUnsent')} />}
      {languages.map((language) => (
        <IconRow
          key={language}
          icon="document-text"
          title={t(`reports.pdfIn.${language}`)}
          onPress={() => {
            onClose();
            navigation.navigate('Document', { path: pathIn(language), title });
          }}
        />
      ))}
    </Sheet>
  );
}
