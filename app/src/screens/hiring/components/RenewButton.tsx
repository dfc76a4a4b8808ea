import type { JobPost } from "@sekka/contract"
import Button from "#components/Button/Button.tsx"
import { getDaysUntilExpiry } from "#services/hiring/posts.ts"
import { useRenewAction } from "./useRenewAction.ts"

/** Renders only for a post that is closed or about to expire. */
const RenewButton = ({ post }: { post: JobPost }) => {
  const renewAction = useRenewAction(post)
  const isOpen = post.status === "open"
  if (isOpen && getDaysUntilExpiry(post) === null) return null
  return <Button {...renewAction} variant={isOpen ? "tinted" : "outline"} size="medium" />
}

export default RenewButton
