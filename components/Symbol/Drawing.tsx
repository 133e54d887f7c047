export interface DrawingProps {
  svg: string
  size: number
}

/** As an image, so that ids inside one drawing cannot clash with another's. */
export default function Drawing({ svg, size }: DrawingProps) {
  const source = `data:image/svg+xml,${encodeURIComponent(svg)}`
  return <img alt="" src={source} width={size} height={size} />
}
