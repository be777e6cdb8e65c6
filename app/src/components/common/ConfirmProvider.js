import { useCallback, useRef, useState } from "react";
import { ConfirmContext } from "../../hooks/common/useConfirm";
import ConfirmDialog from "./ConfirmDialog";

/** Questions are put one at a time, in the order they were asked. */
export default function ConfirmProvider({ children }) {
  const [questions, setQuestions] = useState([]);
  const asked = useRef(0);
  const confirm = useCallback(
    (options) =>
      new Promise((resolve) => {
        const question = { id: asked.current++, options, resolve };
        setQuestions((waiting) => [...waiting, question]);
      }),
    [],
  );

  const [current] = questions;
  const answer = (result) => {
    setQuestions((waiting) => waiting.filter((question) => question !== current));
    current.resolve(result);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {current ? <ConfirmDialog key={current.id} {...current.options} onAnswer={answer} /> : null}
    </ConfirmContext>
  );
}
