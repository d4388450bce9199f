import { languages, type Language } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, IconRow, Label, Sheet } from '@/components/base';
import { useAppNavigation } from '@/hooks/navigation';

interface OwnerPdfSheetProps {
  /** Of the sheet, in place of the usual one. */
  heading?: string;
  /** Names the document in the viewer. */
  title: string;
  pathIn: (language: Language) => string;
  /** Some of what it should hold is still in the outbox. */
  incomplete: boolean;
  onClose: () => void;
  /** Further choices, above the languages. */
  children?: ReactNode;
}

export function OwnerPdfSheet({
  heading,
  title,
  pathIn,
  incomplete,
  onClose,
  children,
}: OwnerPdfSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Sheet title={heading ?? t('reports.ownerPdf')} onClose={onClose}>
      {children}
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
