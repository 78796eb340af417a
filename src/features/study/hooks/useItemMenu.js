import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuModal } from '../../../shared/components/overlays/MenuModal';
import { useOverlays } from '../../../shared/hooks/useOverlays';

/**
 * @param {import('../components/ActiveSession').StepProps} stepProps
 * @returns {() => Promise<void>} Opens the menu that edits or hides the item, or undoes its grade.
 */
export function useItemMenu({ step: { item, question, result }, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showModal } = useOverlays();

  return async function openMenu() {
    const isSelfGraded = result !== null && question.answerMode === 'flip';
    const options = [
      isSelfGraded && { icon: 'arrow-undo', title: t('study.undo'), value: actions.undoSelfGrade },
      {
        icon: 'create',
        title: t('study.feedback.edit'),
        value: () => navigation.navigate('ItemEditor', { itemId: item.id }),
      },
      {
        icon: 'eye-off',
        title: t('study.menu.hide'),
        subtitle: t('study.menu.hideDetail'),
        value: actions.hideItem,
      },
    ].filter(Boolean);
    const performAction = await showModal(MenuModal, { title: t('study.menu.title'), options });
    await performAction?.();
  };
}
