import type { User } from "@sekka/contract"
import { useMutation } from "@tanstack/react-query"
import { STORAGE_KEYS } from "../storageKeys.ts"
import { postToDevServer, useDevQuery } from "./devApi.ts"

interface TestLogin {
  identifier: string
  name: string
  description: string
}

/** Resets the browser to a new device on which only this account is signed in. */
const signInAs = async (identifier: string) => {
  const { token, user } = await postToDevServer<{ token: string; user: User }>("/logins", {
    identifier,
  })
  for (const key of Object.keys(localStorage)) {
    if (key !== STORAGE_KEYS.apiUrl) localStorage.removeItem(key)
  }
  localStorage.setItem(STORAGE_KEYS.token, token)
  localStorage.setItem(STORAGE_KEYS.deviceLanguage, user.lang)
}

interface TestLoginsProps {
  /** The app must not run meanwhile, or it would write the previous account's cache back. */
  onSwitchingChange: (isSwitching: boolean) => void
}

const TestLogins = ({ onSwitchingChange }: TestLoginsProps) => {
  const { data } = useDevQuery<{ items: TestLogin[] }>("/logins")
  const signIn = useMutation({
    mutationFn: signInAs,
    onMutate: () => onSwitchingChange(true),
    onSettled: () => onSwitchingChange(false),
  })

  return (
    <section>
      <h2>Test logins</h2>
      <div className="preview-logins">
        {data?.items.map(({ identifier, name, description }) => (
          <button
            key={identifier}
            disabled={signIn.isPending}
            onClick={() => signIn.mutate(identifier)}
          >
            <strong>{name}</strong>
            <small>{description}</small>
          </button>
        ))}
      </div>
      {signIn.isError && (
        <p role="alert">That login needs the sample data: start without DEV_SEED=off.</p>
      )}
    </section>
  )
}

export default TestLogins
