import { userChangesSchema } from "@sekka/contract"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import { useUpdateMe } from "#services/session/useUpdateMe.ts"
import { refuseWith } from "../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../test/app/renderScreen.tsx"
import { useSchemaForm } from "./useSchemaForm.ts"

const NameForm = () => {
  const { mutateAsync } = useUpdateMe()
  const { form, submit } = useSchemaForm(userChangesSchema, {
    defaultValues: { name: "" },
    draftKey: "name-form",
    onSubmit: (body) => mutateAsync({ body }),
  })
  return (
    <>
      <FormTextField control={form.control} name="name" label="Name" />
      <Button label="Save" onPress={submit} />
    </>
  )
}

const getStoredDrafts = (ports) => ports.storage.items.get("persist:drafts")

const renderWithDraft = async (options = undefined) => {
  const app = await renderScreen(NameForm, options)
  fireEvent.changeText(screen.getByLabelText("Name"), "Yasmin")
  await waitFor(() => expect(getStoredDrafts(app.ports)).toContain("Yasmin"))
  return app
}

it("words a schema's error in the person's language", async () => {
  await renderScreen(NameForm, { language: "ar" })
  fireEvent.press(screen.getByText("Save"))
  expect(await screen.findByText("الخانة دي مطلوبة")).toBeOnTheScreen()
})

it("shows the server's error beside its field", async () => {
  const updateMe = refuseWith(422, "Check the form", { fields: { name: "Choose another name" } })
  await renderWithDraft({ handlers: { updateMe } })
  fireEvent.press(screen.getByText("Save"))
  expect(await screen.findByText("Choose another name")).toBeOnTheScreen()
})

it("keeps typed text across a restart", async () => {
  const { restart } = await renderWithDraft()
  await restart()
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Yasmin")
})

it("forgets the draft once it is saved", async () => {
  const { ports } = await renderWithDraft()
  fireEvent.press(screen.getByText("Save"))
  await waitFor(() => expect(getStoredDrafts(ports)).not.toContain("Yasmin"))
})
