import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Dialog,
  Icon,
  ListRow,
  Row,
  RowGroup,
  TextField,
} from '../../design-system';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { SignaturePad } from '../signature/SignaturePad';
import type { DeliveryProof } from './useDeliveryDraft';

interface ProofProps {
  proof: DeliveryProof;
  onChange: (proof: DeliveryProof) => void;
}

/** Closing it in any way keeps what was entered, because the recipient may already have left. */
function ProofDialog({ proof, onChange }: ProofProps): ReactNode {
  const [name, setName] = useState(proof.recipientName);
  const [path, setPath] = useState(proof.signaturePath ?? '');

  function saveProof(): void {
    onChange({ recipientName: name.trim(), signaturePath: path || null });
  }

  return (
    <Dialog title="Proof of delivery" isScrollable={false} onClose={saveProof}>
      <TextField
        label="Received by"
        placeholder="Their name"
        value={name}
        onChangeText={setName}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SignaturePad path={path} setPath={setPath} />
      <Row>
        <Button
          label="Clear"
          accessibilityLabel="Clear the signature"
          variant="neutral"
          size="small"
          disabled={!path}
          onPress={() => setPath('')}
          fill
        />
        <Button label="Done" size="small" onPress={saveProof} fill />
      </Row>
    </Dialog>
  );
}

function describeProof({
  recipientName,
  signaturePath,
}: DeliveryProof): string {
  if (signaturePath) {
    return recipientName ? `Signed by ${recipientName}` : 'Signed';
  }
  return recipientName
    ? `Received by ${recipientName}`
    : 'Add a name or signature';
}

export function ProofRow({ proof, onChange }: ProofProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function closeDialog(newProof: DeliveryProof): void {
    setIsOpen(false);
    onChange(newProof);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={
            <Icon
              icon={Signature}
              color={proof.signaturePath ? 'success' : 'brand'}
            />
          }
          title={describeProof(proof)}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <ProofDialog proof={proof} onChange={closeDialog} />}
    </>
  );
}
