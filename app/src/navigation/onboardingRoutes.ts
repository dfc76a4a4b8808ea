import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { GovernorateId } from "@sekka/contract"

export type SignInParams = {
  Welcome: undefined
  /** `verifiedCode` is set when someone who skipped this step turns out to have no account. */
  BirthDate: { verifiedCode: string } | undefined
  Underage: undefined
  SignIn: undefined
  Code: undefined
}

export type SetupParams = {
  Name: undefined
  Governorate: undefined
  Consent: { city: GovernorateId }
}

export type SignInScreenProps<Name extends keyof SignInParams> = NativeStackScreenProps<
  SignInParams,
  Name
>

export type SetupScreenProps<Name extends keyof SetupParams> = NativeStackScreenProps<
  SetupParams,
  Name
>
