type TextFieldApi = {
  state: { value: string; meta: { errors: (string | undefined)[] } };
  handleChange: (text: string) => void;
};

type Binding = { value: string; error?: string; onChangeText: (text: string) => void };

/** The props that tie a text field to a field of a form. */
export function boundTo({ state, handleChange }: TextFieldApi): Binding {
  return { value: state.value, error: state.meta.errors[0], onChangeText: handleChange };
}
