import type { ReactNode } from 'react';

import type { RootScreenProps } from '../../routes/routeParams';
import { ChooseFileStep } from './ChooseFileStep';
import { EnterCodeStep } from './EnterCodeStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen({ navigation: { goBack } }: RootScreenProps<'Restore'>): ReactNode {
  const { file, result, failureMessage, progressDialog, ...actions } = useRestoreFlow();

  function renderStep(): ReactNode {
    if (result) return <ResultStep result={result} onBack={goBack} />;
    if (!file) return <ChooseFileStep failureMessage={failureMessage} onBack={goBack} onChoose={actions.chooseFile} />;
    const { session, preview } = file;
    const stepProps = { fileName: session.fileName, failureMessage, onBack: actions.closeFile };
    if (!preview) return <EnterCodeStep {...stepProps} onSubmit={text => actions.submitCode(session, text)} />;
    return (
      <PreviewStep
        {...stepProps}
        preview={preview}
        onChange={choices => actions.changeChoices(session, choices)}
        onRestore={() => actions.restoreJournal(session, preview)}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {progressDialog}
    </>
  );
}
