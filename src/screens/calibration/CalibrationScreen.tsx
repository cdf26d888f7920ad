import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CalibrationFlow } from './CalibrationFlow';
import { ProfileOverview } from './components/ProfileOverview';

export function CalibrationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCalibrating, setIsCalibrating] = useState(false);

  return isCalibrating ? (
    <CalibrationFlow
      onCancel={() => setIsCalibrating(false)}
      onDone={() => navigation.goBack()}
    />
  ) : (
    <>
      <ScreenHeader
        title={t('calibration.title')}
        onBack={() => navigation.goBack()}
      />
      <ProfileOverview onStart={() => setIsCalibrating(true)} />
    </>
  );
}
