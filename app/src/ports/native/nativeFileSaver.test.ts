import { Directory } from "expo-file-system"
import { nativeFileSaver } from "./nativeFileSaver.ts"

jest.mock("expo-file-system", () => ({ Directory: { pickDirectoryAsync: jest.fn() } }))

const FILE = { name: "data.json", mimeType: "application/json", text: "{}" }

const failPickerWith = (code) =>
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(code), { code }))

it("writes the text into the picked directory", async () => {
  const write = jest.fn()
  Directory.pickDirectoryAsync.mockResolvedValue({ createFile: () => ({ write }) })
  expect(await nativeFileSaver.saveTextFile(FILE)).toBe(true)
  expect(write).toHaveBeenCalledWith(FILE.text)
})

it.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "treats %s as a cancellation",
  async (code) => {
    failPickerWith(code)
    expect(await nativeFileSaver.saveTextFile(FILE)).toBe(false)
  },
)

it("passes any other failure on", async () => {
  failPickerWith("ERR_UNABLE_TO_WRITE")
  await expect(nativeFileSaver.saveTextFile(FILE)).rejects.toThrow("ERR_UNABLE_TO_WRITE")
})
